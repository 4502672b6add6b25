import { StyleSheet } from 'react-native';
import { weakMapMemoize } from '@reduxjs/toolkit';
import Color from 'color';

// In a browser these become classes, which cost far less than inline colours do.
export const ink = weakMapMemoize(
  (color: string) => StyleSheet.create({ style: { color } }).style,
);
export const ground = weakMapMemoize(
  (backgroundColor: string) =>
    StyleSheet.create({ style: { backgroundColor } }).style,
);

/** A wash of a colour, on which that colour's text stays readable. */
export const tint = weakMapMemoize((color: string) =>
  Color(color).alpha(0.1).string(),
);
