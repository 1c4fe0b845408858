import React from 'react';
import ActionButton from '../../components/ActionButton';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import EmptyScreen from './EmptyScreen';

/** Replaces a screen whose postcard was removed from a screen above it. */
const MissingPostcardScreen: React.FC = () => {
  const navigation = useRootNavigation();
  return (
    <EmptyScreen
      icon="help"
      title="No longer in your drawer"
      message="This postcard has been removed.">
      <ActionButton
        type="outline"
        title="Go back"
        onPress={navigation.goBack}
      />
    </EmptyScreen>
  );
};

export default MissingPostcardScreen;
