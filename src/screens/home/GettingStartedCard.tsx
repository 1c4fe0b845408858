import React from 'react';
import IconRow from '../../components/lists/IconRow';
import RowGroup from '../../components/lists/RowGroup';
import {useRestore} from '../../hooks/useRestore';
import {useRootNavigation} from '../../hooks/useRootNavigation';

const GettingStartedCard: React.FC = () => {
  const navigation = useRootNavigation();
  const restoreBackup = useRestore();
  return (
    <RowGroup title="Already have a catalogue?">
      <IconRow
        icon="table-arrow-left"
        title="Import from a spreadsheet"
        onPress={() => navigation.navigate('Import')}
      />
      <IconRow
        icon="tray-arrow-down"
        title="Restore from backup"
        onPress={restoreBackup}
      />
    </RowGroup>
  );
};

export default GettingStartedCard;
