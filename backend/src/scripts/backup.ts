import { loadConfig, storageConfigSchema } from '../config';
import { runMain } from '../runMain';
import { createBackup } from '../services/backup';

runMain(() => {
  const [backupDirectory] = process.argv.slice(2);
  if (!backupDirectory) throw new Error('Usage: npm run backup -- <new directory>');

  createBackup(loadConfig(storageConfigSchema), backupDirectory);
  console.log(`Wrote the backup to ${backupDirectory}`);
});
