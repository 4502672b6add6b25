import { StyleSheet, type TextStyle } from 'react-native';
import { weakMapMemoize } from '@reduxjs/toolkit';
import Color from 'color';

/** A style that depends on one value. In a browser it becomes a class, which costs far less than an inline style. */
export const styleFor = <Value, Style extends TextStyle>(
  make: (value: Value) => Style,
) =>
  weakMapMemoize(
    (value: Value) => StyleSheet.create({ style: make(value) }).style,
  );

export const ink = styleFor((color: string) => ({ color }));
export const ground = styleFor((backgroundColor: string) => ({
  backgroundColor,
}));

/** A wash of a colour, on which that colour's text stays readable. */
export const tint = weakMapMemoize((color: string) =>
  Color(color).alpha(0.1).string(),
);
