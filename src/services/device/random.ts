import { randomUUID } from 'expo-crypto';

export interface RandomService {
  createUuid(): string;
}

export const random: RandomService = {
  createUuid: () => randomUUID(),
};
