import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/**
 * A SQLite database on both platforms, whose `setMany` is one transaction. The
 * library's default export is a different store, and is not transactional on iOS.
 * ios/Petalfall/DatabaseBackup.swift repeats the database name.
 */
export const storage = createAsyncStorage('petalfall');
