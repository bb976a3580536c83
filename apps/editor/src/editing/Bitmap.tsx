import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** Fills its parent with a picture from the engine. The old picture stays until a new one can be drawn. */
export const Bitmap = ({ uri }: { uri: string }): ReactElement => (
  <Image source={{ uri }} cachePolicy="none" contentFit="fill" accessible={false} style={StyleSheet.absoluteFill} />
);
