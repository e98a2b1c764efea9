import type { EndpointGroup } from "../endpoint";
import { nothing } from "../fields";

export const ownDataEndpoints = {
    "GET /me/export": {
        summary: "All her data as one JSON file: her `user`, a list for each table, and `files` in base64",
        access: "member",
    },
    "GET /me/export/sets": {
        summary: "Every set that she has logged, as a CSV file in her units",
        access: "member",
    },
    "DELETE /me": {
        summary: "Delete her account, with every row, photo and sign-in; store billing is not stopped",
        access: "member",
        reply: nothing,
    },
} satisfies EndpointGroup;
