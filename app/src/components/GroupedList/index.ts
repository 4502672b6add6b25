export * from './GroupedList';
