import { Refusal } from "@yearbook/common/refusals/refusal";
import type { Poll } from "@yearbook/common/schemas/polls";
import type { ReactNode } from "react";
import { QueryView } from "../../components/feedback/QueryView";
import { usePoll } from "../../hooks/yearbook/usePolls";

export function PollLoader({ id, children }: { id: string; children: (poll: Poll) => ReactNode }) {
  const { data, error, isFetching, refetch } = usePoll(id);
  const missing = data === null && !isFetching ? new Refusal("not_found") : null;
  return (
    <QueryView query={{ data: data ?? undefined, error: error ?? missing, refetch }}>
      {children}
    </QueryView>
  );
}
