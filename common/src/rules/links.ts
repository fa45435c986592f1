/** Pages of the app that the server links to. The app's router uses the same paths. */
export const APP_PAGES = {
  signIn: "/app/sign-in",
  privacy: "/app/privacy",
  yearbook: "/app/yearbook",
  clothing: "/app/clothing",
  orderOverview: "/app/clothing/overview",
  backPrint: "/app/clothing/back-print",
  samples: "/app/samples",
  sampleRequests: "/app/operator/samples",
  ideas: "/app/ideas",
  classMotto: "/app/our-motto",
  mottoVote: "/app/motto-vote",
  designVotes: "/app/clothing/votes",
  broadcasts: "/app/broadcasts",
  reports: "/app/reports",
  operatorReports: "/app/operator/reports",
} as const;
export type AppPage = keyof typeof APP_PAGES;

export const invitationPath = (inviteCode: string): string => `/join/${inviteCode}`;

/** The code travels in the fragment, which browsers send to no server. */
export const signInPath = (email: string, code: string, linkKey: string): string =>
  `${APP_PAGES.signIn}#email=${encodeURIComponent(email)}&code=${code}&key=${linkKey}`;

/** `class` makes the app switch to that class, for people who are in several. */
export const classPagePath = (page: AppPage, classId: string): string =>
  `${APP_PAGES[page]}?class=${classId}`;

/** Whether the server answers this path with the web app's page. */
export const isWebAppPage = (path: string) => /^\/($|app($|\/)|join\/)/.test(path);
