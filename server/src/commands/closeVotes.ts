import { closeUnderOtherSecret } from "../controllers/polls/lifeCycle";
import { realDependencies } from "./realDependencies";

export async function closeVotes(): Promise<void> {
  const services = { ...(await realDependencies(process.env)), hooks: [] };
  const { database, clock } = services;
  const count = await database.write((db) => closeUnderOtherSecret({ services, db, now: clock() }));
  await database.close();
  console.log(`Closed ${count} of the open votes: those that began under another secret.`);
}
