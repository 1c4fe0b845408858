import {Card, makeStyles} from '@rneui/themed';
import React from 'react';
import {View} from 'react-native';
import AppText from '../AppText';

interface RowGroupProps {
  title: string;
  children: React.ReactNode;
}

const RowGroup: React.FC<RowGroupProps> = ({title, children}) => {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="label" color="textSecondary">
        {title}
      </AppText>
      <Card containerStyle={styles.card} wrapperStyle={styles.rows}>
        {React.Children.map(
          children,
          (child, index) =>
            child && <View style={index > 0 && styles.divider}>{child}</View>,
        )}
      </Card>
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  group: {gap: 8, marginTop: 6},
  card: {paddingHorizontal: 14, paddingVertical: 0},
  rows: {gap: 0},
  divider: {borderTopColor: colors.border, borderTopWidth: 1},
}));

export default RowGroup;
