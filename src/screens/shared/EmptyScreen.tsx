import React from 'react';
import EmptyState from '../../components/EmptyState';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import AppScreen from './AppScreen';

interface EmptyScreenProps extends React.ComponentProps<typeof EmptyState> {
  screenTitle?: string;
}

const EmptyScreen: React.FC<EmptyScreenProps> = ({
  screenTitle,
  ...emptyStateProps
}) => {
  const navigation = useRootNavigation();
  return (
    <AppScreen
      header={<ScreenHeader title={screenTitle} onBack={navigation.goBack} />}>
      <ScrollContent>
        <EmptyState {...emptyStateProps} />
      </ScrollContent>
    </AppScreen>
  );
};

export default EmptyScreen;
