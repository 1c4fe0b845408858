import {makeStyles} from '@rneui/themed';
import React from 'react';
import {View} from 'react-native';
import {formatEnumLabel} from '../../domain/labels';
import type {RecordSet} from '../../domain/schemas';
import {formatInteger} from '../../utils/numbers';
import {buildAccessibilityLabel} from '../accessibilityLabel';
import AppText from '../AppText';

const RECORD_KEYS = ['postcards', 'occasions', 'backNotes'] as const;

interface RestoreComparisonProps {
  /** Null when the current drawer could not be opened. */
  current: RecordSet | null;
  backup: RecordSet;
}

const RestoreComparison: React.FC<RestoreComparisonProps> = ({
  current,
  backup,
}) => {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.row}>
        {current && (
          <AppText variant="label" color="textSecondary" style={styles.figure}>
            Now
          </AppText>
        )}
        <AppText variant="label" color="textSecondary" style={styles.figure}>
          Backup
        </AppText>
      </View>
      {RECORD_KEYS.map(key => {
        const label = formatEnumLabel(key);
        const currentCount = current
          ? formatInteger(current[key].length)
          : undefined;
        const backupCount = formatInteger(backup[key].length);
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={buildAccessibilityLabel(
              label,
              currentCount && `${currentCount} now`,
              `${backupCount} in the backup`,
            )}
            style={[styles.row, styles.divider]}>
            <AppText style={styles.label}>{label}</AppText>
            {current && (
              <AppText color="textSecondary" style={styles.figure}>
                {currentCount}
              </AppText>
            )}
            <AppText variant="button" style={styles.figure}>
              {backupCount}
            </AppText>
          </View>
        );
      })}
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingVertical: 6,
  },
  divider: {borderTopColor: colors.border, borderTopWidth: 1},
  label: {flexGrow: 1},
  figure: {minWidth: '28%', paddingLeft: 8, textAlign: 'right'},
}));

export default RestoreComparison;
