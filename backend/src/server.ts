import { loadConfig, serverConfigSchema } from './config';
import { createLogger } from './logger';
import { runMain } from './runMain';
import { createSmtpMailer } from './services/smtpMailer';
import { closeOnSignal, startServer } from './startServer';
import { openStorage } from './storage';

runMain(async () => {
  const config = loadConfig(serverConfigSchema);
  const logger = createLogger(config.LOG_LEVEL);
  const options = {
    ...openStorage(config),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    clock: Date,
    logger,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
  };

  const server = await startServer(options, config.PORT, config.HOST);
  closeOnSignal(server);
  logger.info({ port: server.port }, 'Listening');
});
