export { reportCrash } from "../../services/startup/crashReports";
