import React from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import {formatDate} from '../../domain/dates';
import {MAX_HEADER_FONT_SCALE, SCREEN_MARGIN} from '../../theme/metrics';
import {joinParts} from '../../utils/text';

interface HomeHeaderProps {
  date: string;
  onOpenSettings: () => void;
}

const HomeHeader: React.FC<HomeHeaderProps> = ({date, onOpenSettings}) => (
  <View style={styles.header}>
    <View style={styles.text}>
      <AppText
        variant="label"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {joinParts('Deckle', formatDate(date, 'ddd D MMMM'))}
      </AppText>
      <AppText
        role="heading"
        variant="display"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        Your drawer
      </AppText>
    </View>
    <IconButton icon="cog-outline" label="Settings" onPress={onOpenSettings} />
  </View>
);

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 6,
    paddingVertical: 12,
  },
  text: {flex: 1, gap: 2},
});

export default HomeHeader;
