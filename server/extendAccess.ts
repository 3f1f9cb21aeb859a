import { z } from 'zod';
import { emailSchema } from '../protocol/account';
import { databaseConfigSchema, parseConfig } from './config';
import { connectDatabase } from './database';
import { extendAccountAccess } from './repositories/accounts';
import { runCommand } from './runCommand';

const argumentsSchema = z.tuple([emailSchema, z.coerce.number().int().min(1).max(36_500)]);

runCommand(async () => {
  const { data: parsedArguments } = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments) throw new Error('Usage: npm run server:extend-access -- <email> <days, 1 to 36500>');
  const [email, dayCount] = parsedArguments;

  const database = connectDatabase(parseConfig(databaseConfigSchema, process.env).DATABASE_URL);
  const extendedUntil = await extendAccountAccess(database, email, dayCount, new Date());
  await database.destroy();
  if (!extendedUntil) throw new Error(`No account has the address ${email}: it has never signed in`);
  console.log(`${email} has access until ${extendedUntil.toISOString()}`);
});
