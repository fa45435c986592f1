import type { SampleLine, SampleStatus } from "@yearbook/common/schemas/samples";

export interface SamplesTables {
  sampleRequests: {
    id: string;
    classId: string;
    requesterId: string;
    line: SampleLine;
    address: string;
    status: SampleStatus;
    note: string;
    createdAt: string;
  };
}
