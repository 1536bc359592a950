import { loadConfig, storageConfigSchema } from '../config';
import { runMain } from '../runMain';
import { restoreBackup } from '../services/backup';

runMain(() => {
  const [backupDirectory] = process.argv.slice(2);
  if (!backupDirectory) throw new Error('Usage: npm run restore -- <backup directory>');

  restoreBackup(loadConfig(storageConfigSchema), backupDirectory, Date);
  console.log(`Restored the backup from ${backupDirectory}`);
});
