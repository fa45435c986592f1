import type { AccountsTables } from "./accounts";
import type { BackPrintTables } from "./backPrint";
import type { BroadcastsTables } from "./broadcasts";
import type { ClothingTables } from "./clothing";
import type { ExportsTables } from "./exports";
import type { ForumTables } from "./forum";
import type { IdeasTables } from "./ideas";
import type { MediaTables } from "./media";
import type { MottosTables } from "./mottos";
import type { PollsTables } from "./polls";
import type { PrintsTables } from "./prints";
import type { ProfilesTables } from "./profiles";
import type { QuotesTables } from "./quotes";
import type { ReportsTables } from "./reports";
import type { SamplesTables } from "./samples";
import type { SponsorsTables } from "./sponsors";
import type { WorkTables } from "./work";

export interface Tables
  extends
    AccountsTables,
    WorkTables,
    ClothingTables,
    ExportsTables,
    PrintsTables,
    BackPrintTables,
    MottosTables,
    PollsTables,
    IdeasTables,
    MediaTables,
    ProfilesTables,
    QuotesTables,
    SponsorsTables,
    ForumTables,
    BroadcastsTables,
    ReportsTables,
    SamplesTables {}
