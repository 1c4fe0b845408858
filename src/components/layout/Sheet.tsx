import {Overlay} from '@rneui/themed';
import React from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CARD_GAP, SCREEN_MARGIN} from '../../theme/metrics';
import AppText from '../AppText';
import IconButton from '../IconButton';
import {useModalRegistration} from './OpenModalsContext';

interface SheetProps {
  title: string;
  /** Set when children is a virtualised list, which needs a height and scrolls itself. */
  hasList?: boolean;
  onClose: () => void;
  children: React.ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
const Sheet: React.FC<SheetProps> = ({title, hasList, onClose, children}) => {
  const insets = useSafeAreaInsets();
  useModalRegistration(onClose);
  return (
    <Overlay
      isVisible
      aria-label={title}
      overlayStyle={[
        styles.sheet,
        hasList && styles.fullHeight,
        {paddingBottom: insets.bottom},
      ]}
      pressableProps={{accessible: false, tabIndex: -1}}
      onBackdropPress={onClose}>
      <View style={styles.header}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      {hasList ? (
        children
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
    </Overlay>
  );
};

const styles = StyleSheet.create({
  sheet: {
    borderRadius: 0,
    borderTopLeftRadius: 22,
    borderTopRightRadius: 22,
    marginTop: 'auto',
    maxHeight: '88%',
    maxWidth: 560,
    padding: 0,
    width: '100%',
  },
  fullHeight: {height: '88%'},
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingBottom: 4,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 6,
    paddingTop: 10,
  },
  title: {flex: 1},
  content: {
    gap: CARD_GAP,
    paddingBottom: SCREEN_MARGIN,
    paddingHorizontal: SCREEN_MARGIN,
  },
});

export default Sheet;
