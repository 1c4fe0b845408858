import React from 'react';
import ActionButton from '../../../components/ActionButton';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import EmptyScreen from '../../shared/EmptyScreen';

const EmptyDrawer: React.FC = () => {
  const navigation = useRootNavigation();
  return (
    <EmptyScreen
      screenTitle="Drawer"
      icon="plus"
      title="Your drawer is empty"
      message="Start with the card nearest to hand. A name is all it needs.">
      <ActionButton
        icon="plus"
        title="Add postcard"
        onPress={() => navigation.navigate('PostcardForm')}
      />
      <ActionButton
        type="clear"
        title="Import from a spreadsheet"
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyScreen>
  );
};

export default EmptyDrawer;
