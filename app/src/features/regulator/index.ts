export { PushBlock } from './components/PushBlock';
export { RegulatorSettingsGroup } from './components/RegulatorSettingsGroup';
export { pushBadge } from './wording';
