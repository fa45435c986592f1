export { reportCrash } from "../services/crashReports";
