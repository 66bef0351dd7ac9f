import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme';

/** The background of an idle button. The parent clips it to its shape. */
export const ControlGradient = memo(function ControlGradient() {
  return <LinearGradient colors={useTheme().gradients.control} style={StyleSheet.absoluteFill} />;
});
