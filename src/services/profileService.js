import { profileRepository } from '../database/repositories/profileRepository.js';
import { parseInput } from '../domain/errors.js';
import { profileSchema } from '../domain/letters/profileSchema.js';
import { createChanges } from './recordStamps.js';

export function getProfile(context) {
  return context.database.read(profileRepository.getProfile);
}

export async function saveProfile(context, input) {
  const profile = createChanges(context, parseInput(profileSchema, input));
  await context.database.write((connection) => profileRepository.saveProfile(connection, profile));
}
