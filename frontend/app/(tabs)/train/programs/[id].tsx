import { useLocalSearchParams } from "expo-router";
import { ProgramDetail } from "@/components/programs/program_detail";
import { Unavailable } from "@/components/programs/unavailable";
import { useContent } from "@/state/hooks";

export default function Program() {
    const { id, scheduleId } = useLocalSearchParams<{ id: string; scheduleId?: string }>();
    const program = useContent().programs.get(id);
    return program ? (
        <ProgramDetail program={program} scheduleId={scheduleId} />
    ) : (
        <Unavailable kind="program" />
    );
}
