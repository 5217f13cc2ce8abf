import { JoinTeamScreen } from './JoinTeamScreen';
import { TeamScreen } from './TeamScreen';
import { TeamsScreen } from './TeamsScreen';

export const teamRoutes = {
  Teams: TeamsScreen,
  Team: TeamScreen,
  JoinTeam: JoinTeamScreen,
};
