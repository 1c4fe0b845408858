import React from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_HEADER_FONT_SCALE} from '../../theme/metrics';
import AppText from '../AppText';
import IconButton from '../IconButton';

interface ScreenHeaderProps {
  title?: string;
  /** Replaces the back arrow with a close button of this name. */
  closeLabel?: string;
  onBack: () => void;
  /** The trailing buttons. */
  children?: React.ReactNode;
}

const ScreenHeader: React.FC<ScreenHeaderProps> = ({
  title,
  closeLabel,
  onBack,
  children,
}) => (
  <View style={styles.header}>
    <IconButton
      icon={closeLabel ? 'close' : 'arrow-left'}
      label={closeLabel ?? 'Back'}
      onPress={() => onBack()}
    />
    <View style={styles.title}>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="header"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {title}
        </AppText>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 56,
    paddingHorizontal: 6,
  },
  title: {flex: 1, paddingLeft: 4},
});

export default ScreenHeader;
