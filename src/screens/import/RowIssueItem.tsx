import {makeStyles} from '@rneui/themed';
import React from 'react';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Tag from '../../components/records/Tag';
import type {RowIssue} from '../../domain/import/planImport';

interface RowIssueItemProps {
  issue: RowIssue;
}

const RowIssueItem: React.FC<RowIssueItemProps> = ({issue}) => {
  const styles = useStyles();
  return (
    <View accessible style={styles.item}>
      <View style={styles.heading}>
        <AppText
          variant="label"
          color="textSecondary">{`Row ${issue.rowNumber}`}</AppText>
        <Tag value={issue.outcome} />
      </View>
      {issue.name !== '' && (
        <AppText variant="button" numberOfLines={1}>
          {issue.name}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary">
        {issue.reasons.join('\n')}
      </AppText>
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  item: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    gap: 2,
    paddingVertical: 10,
  },
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
}));

export default RowIssueItem;
