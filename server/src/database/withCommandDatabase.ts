import { DataSource, type DataSourceOptions } from 'typeorm';
import { migrate } from './migrate';
import { migrations } from './migrations';

/** For operators' commands: connects to DATABASE_URL, migrates, and disconnects after `runCommand`. */
export async function withCommandDatabase<Result>(
  env: Record<string, string | undefined>,
  entities: DataSourceOptions['entities'],
  runCommand: (dataSource: DataSource) => Promise<Result>,
) {
  if (!env.DATABASE_URL) {
    throw new Error(
      'DATABASE_URL is missing. Use the same value as the server',
    );
  }
  const dataSource = await new DataSource({
    type: 'postgres',
    url: env.DATABASE_URL,
    connectTimeoutMS: 10_000,
    installExtensions: false,
    entities,
    migrations,
  }).initialize();
  try {
    await migrate(dataSource);
    return await runCommand(dataSource);
  } finally {
    await dataSource.destroy();
  }
}
