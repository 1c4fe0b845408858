import {createTheme} from '@rneui/themed';
import {DARK_COLORS, LIGHT_COLORS, TRANSPARENT} from './colors';
import {
  CARD_GAP,
  CARD_PADDING,
  CONTROL_HEIGHT,
  CONTROL_RADIUS,
} from './metrics';
import {getCardStyle, getInputBoxStyle} from './surfaces';
import {TYPOGRAPHY} from './typography';

const INPUT_ICON_STYLE = {
  height: 'auto',
  marginVertical: 0,
  paddingRight: 0,
} as const;

export const createAppTheme = (mode: 'light' | 'dark') => {
  const colors = mode === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return createTheme({
    mode,
    lightColors: LIGHT_COLORS,
    darkColors: DARK_COLORS,
    components: {
      Button: ({type = 'solid'}) => ({
        radius: CONTROL_RADIUS,
        buttonStyle: {
          borderColor: colors.outline,
          borderWidth: type === 'outline' ? 1 : 0,
          columnGap: 5,
          minHeight: CONTROL_HEIGHT,
          paddingHorizontal: 16,
          paddingVertical: 4,
        },
        disabledStyle: {
          backgroundColor:
            type === 'solid' ? colors.surfaceVariant : TRANSPARENT,
          borderColor: colors.border,
        },
      }),
      Card: {
        containerStyle: {
          ...getCardStyle(colors),
          elevation: 0,
          margin: 0,
          padding: CARD_PADDING,
          shadowOpacity: 0,
        },
        wrapperStyle: {gap: CARD_GAP},
      },
      Input: {
        containerStyle: {paddingHorizontal: 0},
        inputContainerStyle: getInputBoxStyle(colors),
        inputStyle: {
          ...TYPOGRAPHY.input,
          color: colors.text,
          minHeight: CONTROL_HEIGHT - 2,
          minWidth: 0,
          paddingHorizontal: 12,
        },
        leftIconContainerStyle: INPUT_ICON_STYLE,
        rightIconContainerStyle: INPUT_ICON_STYLE,
        keyboardAppearance: mode,
        placeholderTextColor: colors.textSecondary,
        renderErrorMessage: false,
        cursorColor: colors.link,
        selectionHandleColor: colors.link,
        // Android draws the highlight in exactly this color.
        selectionColor: `${colors.link}80`,
      },
      ListItem: {
        pad: 0,
        containerStyle: {
          backgroundColor: TRANSPARENT,
          minHeight: 52,
          paddingHorizontal: 0,
          paddingVertical: 6,
        },
      },
      Overlay: {
        animationType: 'fade',
        backdropStyle: {backgroundColor: colors.scrim},
        overlayStyle: {backgroundColor: colors.surface},
        navigationBarTranslucent: true,
        statusBarTranslucent: true,
      },
    },
  });
};
