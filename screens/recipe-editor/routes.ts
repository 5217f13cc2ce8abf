export const recipeEditorRoutes = {};
