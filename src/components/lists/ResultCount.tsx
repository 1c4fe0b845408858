import React from 'react';
import AppText from '../AppText';
import {useAnnouncement} from '../useAnnouncement';

interface ResultCountProps {
  text: string;
}

const ResultCount: React.FC<ResultCountProps> = ({text}) => {
  useAnnouncement(text);
  return (
    <AppText variant="label" color="textSecondary">
      {text}
    </AppText>
  );
};

export default ResultCount;
