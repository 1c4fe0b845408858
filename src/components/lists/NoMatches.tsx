import React from 'react';
import ActionButton from '../ActionButton';
import EmptyState from '../EmptyState';
import ScrollContent from '../layout/ScrollContent';
import {useAnnouncement} from '../useAnnouncement';

const TITLE = 'Nothing matches';

interface NoMatchesProps {
  clearLabel?: string;
  onClear: () => void;
}

const NoMatches: React.FC<NoMatchesProps> = ({
  clearLabel = 'Clear filters',
  onClear,
}) => {
  useAnnouncement(TITLE);
  return (
    <ScrollContent>
      <EmptyState
        icon="magnify"
        title={TITLE}
        message="Try fewer words, or start again.">
        <ActionButton type="outline" title={clearLabel} onPress={onClear} />
      </EmptyState>
    </ScrollContent>
  );
};

export default NoMatches;
