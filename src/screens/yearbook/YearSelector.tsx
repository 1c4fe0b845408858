import {Card} from '@rneui/themed';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import AirmailStripe from '../../components/artwork/AirmailStripe';
import PostmarkWaves from '../../components/artwork/PostmarkWaves';
import OptionGrid from '../../components/calendar/OptionGrid';
import IconButton from '../../components/IconButton';
import Sheet from '../../components/layout/Sheet';
import {useIsCompact} from '../../components/layout/useIsCompact';
import {useSheet} from '../../components/layout/useSheet';
import Touchable from '../../components/Touchable';

interface YearSelectorProps {
  /** Latest first. */
  years: number[];
  year: number;
  onChange: (year: number) => void;
  children: React.ReactNode;
}

const YearSelector: React.FC<YearSelectorProps> = ({
  years,
  year,
  onChange,
  children,
}) => {
  const isCompact = useIsCompact();
  const sheet = useSheet();
  const index = years.indexOf(year);

  const handleSelect = (selectedYear: number) => {
    onChange(selectedYear);
    sheet.close();
  };

  return (
    <Card containerStyle={styles.card}>
      <AirmailStripe edge="top" />
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label="Earlier year"
          disabled={index === years.length - 1}
          onPress={() => onChange(years[index + 1])}
        />
        <Touchable
          aria-label={`${year}, choose a year`}
          style={styles.year}
          onPress={sheet.open}>
          {!isCompact && <PostmarkWaves />}
          <AppText variant="year" maxFontSizeMultiplier={1.4}>
            {year}
          </AppText>
          {!isCompact && <PostmarkWaves />}
        </Touchable>
        <IconButton
          icon="chevron-right"
          label="Later year"
          disabled={index === 0}
          onPress={() => onChange(years[index - 1])}
        />
      </View>
      {children}
      {sheet.isOpen && (
        <Sheet title="Year" onClose={sheet.close}>
          <OptionGrid
            label="Year"
            columnCount={4}
            options={years.map(value => ({value, label: String(value)}))}
            value={year}
            onChange={handleSelect}
          />
        </Sheet>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
  row: {alignItems: 'center', flexDirection: 'row', marginHorizontal: -12},
  year: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 12,
    justifyContent: 'center',
  },
});

export default YearSelector;
