import {Card} from '@rneui/themed';
import React from 'react';
import {View} from 'react-native';
import AppText from './AppText';

interface TitledCardProps {
  title: string;
  caption?: string;
  children?: React.ReactNode;
}

const TitledCard: React.FC<TitledCardProps> = ({title, caption, children}) => (
  <Card>
    <View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      )}
    </View>
    {children}
  </Card>
);

export default TitledCard;
