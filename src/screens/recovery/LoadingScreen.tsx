import {useTheme} from '@rneui/themed';
import React from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Screen from '../../components/layout/Screen';

const LoadingScreen: React.FC = () => {
  const {colors} = useTheme().theme;
  return (
    <Screen>
      <View style={styles.content}>
        <AppText role="heading" variant="display">
          Deckle
        </AppText>
        <ActivityIndicator
          aria-label="Opening your drawer"
          color={colors.outline}
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {alignItems: 'center', flex: 1, gap: 16, justifyContent: 'center'},
});

export default LoadingScreen;
