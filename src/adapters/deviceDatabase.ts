import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';
import type { Database } from '@/types/storage.types';

export const openDeviceDatabase = (): Database => drizzle(openDatabaseSync('jalon.db'));
