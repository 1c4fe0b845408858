import React from 'react';
import NarrowBarButton from '../../components/layout/NarrowBarButton';
import {useRootNavigation} from '../../hooks/useRootNavigation';

const QuickAddButtons: React.FC = () => {
  const navigation = useRootNavigation();
  return (
    <>
      <NarrowBarButton
        icon="plus"
        title="Postcard"
        aria-label="Add postcard"
        onPress={() => navigation.navigate('PostcardForm')}
      />
      <NarrowBarButton
        icon="plus"
        title="Occasion"
        aria-label="Log occasion"
        onPress={() => navigation.navigate('OccasionForm')}
      />
      <NarrowBarButton
        icon="plus"
        title="Back note"
        aria-label="Add back note"
        onPress={() => navigation.navigate('BackNoteForm')}
      />
    </>
  );
};

export default QuickAddButtons;
