import { ResearchScreen } from './ResearchScreen';

export const researchRoutes = { Research: ResearchScreen };
