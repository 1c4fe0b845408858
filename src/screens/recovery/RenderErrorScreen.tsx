import React from 'react';
import ActionButton from '../../components/ActionButton';
import {useExport} from '../../hooks/useExport';
import FailureScreen from './FailureScreen';

interface RenderErrorScreenProps {
  onReset: () => void;
}

const RenderErrorScreen: React.FC<RenderErrorScreenProps> = ({onReset}) => {
  const {shareBackup} = useExport();
  return (
    <FailureScreen
      title="Something went wrong"
      message="This page could not be shown. Everything you have saved is still on this phone.">
      <ActionButton title="Try again" onPress={onReset} />
      <ActionButton type="outline" title="Export JSON" onPress={shareBackup} />
    </FailureScreen>
  );
};

export default RenderErrorScreen;
