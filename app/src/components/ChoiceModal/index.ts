export * from './ChoiceModal';
