import type {ReactNode} from 'react';

// The library's types omit the two children that SwipeRow requires.
declare module 'react-native-swipe-list-view' {
  interface IPropsSwipeRow<T> {
    children: [hidden: ReactNode, visible: ReactNode];
    item: T;
  }
}
