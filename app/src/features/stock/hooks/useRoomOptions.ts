import { useRecords } from '@/data';
import { optionsByName } from '@/format';

export const useRoomOptions = () =>
  optionsByName(useRecords('rooms').filter(room => room.active));
