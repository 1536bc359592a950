import { loadConfig, storageConfigSchema } from '../config';
import { runMain } from '../runMain';
import { seedSamples } from '../services/seed';
import { openStorage } from '../storage';

runMain(() => {
  const storage = openStorage(loadConfig(storageConfigSchema));
  seedSamples(storage);
  storage.database.close();
  console.log(`Added the missing sample items, models and images to ${storage.database.name}`);
});
