import {makeStyles} from '@rneui/themed';
import React from 'react';
import {View} from 'react-native';

interface ColourDotProps {
  colour: string;
}

const ColourDot: React.FC<ColourDotProps> = ({colour}) => {
  const styles = useStyles();
  return <View style={[styles.dot, {backgroundColor: colour}]} />;
};

const useStyles = makeStyles(({colors}) => ({
  dot: {
    borderColor: colors.outline,
    borderRadius: 7,
    borderWidth: 1,
    height: 14,
    width: 14,
  },
}));

export default ColourDot;
