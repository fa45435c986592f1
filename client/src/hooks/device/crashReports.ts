export { reportCrash } from "../../services/crashes/crashReports";
