import React from 'react';
import ActionButton from '../../components/ActionButton';
import {useAppSelector} from '../../hooks/store';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {selectPostcards} from '../../store/selectors';
import EmptyScreen from '../shared/EmptyScreen';

interface PostcardGuardProps {
  screenTitle: string;
  children: React.ReactNode;
}

/** Mounts an entry form only once the drawer has a postcard to link to. */
const PostcardGuard: React.FC<PostcardGuardProps> = ({
  screenTitle,
  children,
}) => {
  const navigation = useRootNavigation();
  const hasPostcards = useAppSelector(
    state => selectPostcards(state).length > 0,
  );

  if (hasPostcards) {
    return children;
  }
  return (
    <EmptyScreen
      screenTitle={screenTitle}
      icon="plus"
      title="Add a postcard first"
      message="Every entry belongs to a card. Add one and you will come straight back here.">
      <ActionButton
        icon="plus"
        title="Add postcard"
        onPress={() => navigation.navigate('PostcardForm', {isForEntry: true})}
      />
    </EmptyScreen>
  );
};

export default PostcardGuard;
