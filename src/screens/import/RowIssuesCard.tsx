import {partition} from 'es-toolkit';
import React from 'react';
import {View} from 'react-native';
import ActionButton from '../../components/ActionButton';
import Sheet from '../../components/layout/Sheet';
import {useSheet} from '../../components/layout/useSheet';
import VirtualList from '../../components/lists/VirtualList';
import TitledCard from '../../components/TitledCard';
import type {RowIssue} from '../../domain/import/planImport';
import {formatCount} from '../../utils/text';
import RowIssueItem from './RowIssueItem';

const TITLE = 'Skipped and adjusted rows';
const INLINE_COUNT = 3;

interface RowIssuesCardProps {
  issues: RowIssue[];
}

const RowIssuesCard: React.FC<RowIssuesCardProps> = ({issues}) => {
  const sheet = useSheet();
  const [skipped, adjusted] = partition(
    issues,
    ({outcome}) => outcome === 'skipped',
  );
  const orderedIssues = skipped.concat(adjusted);

  return (
    <TitledCard title={TITLE}>
      <View>
        {orderedIssues.slice(0, INLINE_COUNT).map(issue => (
          <RowIssueItem key={issue.rowNumber} issue={issue} />
        ))}
      </View>
      {issues.length > INLINE_COUNT && (
        <ActionButton
          type="outline"
          title={`See all ${formatCount(issues.length, 'row')}`}
          onPress={sheet.open}
        />
      )}
      {sheet.isOpen && (
        <Sheet hasList title={TITLE} onClose={sheet.close}>
          <VirtualList
            tabIndex={0}
            data={orderedIssues}
            keyExtractor={issue => String(issue.rowNumber)}
            renderItem={({item}) => <RowIssueItem issue={item} />}
          />
        </Sheet>
      )}
    </TitledCard>
  );
};

export default React.memo(RowIssuesCard);
