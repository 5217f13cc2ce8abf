import { createContext, useContext } from 'react';

/** The `teamId` of the record in the enclosing editor. Null for a private record. */
export const EditedTeamContext = createContext<string | null>(null);

export const useEditedTeamId = () => useContext(EditedTeamContext);
