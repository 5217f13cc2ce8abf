import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PublishedSpec } from '../shared/api/variations';
import type { Origin } from '../shared/records/enums';
import type { IngredientChoice } from '../shared/review/ingredientChoice';
import type { RecipeDraft } from '../shared/review/recipeDraft';

export type LibraryTabs = {
  Recipes: undefined;
  Lists: undefined;
  Preps: undefined;
};

type TypedAtSignIn = { email: string; server: string };

/** `server` is the base URL of the API that issued `token`. */
type LinkParams = { token: string; server: string };

export type RootRoutes = {
  Library: NavigatorScreenParams<LibraryTabs> | undefined;
  Recipe: { recipeId: string };
  RecipeEditor: { recipeId?: string } | undefined;
  Service: { recipeId?: string; listId?: string };
  Pantry: undefined;
  Product: { productId: string };
  ProductEditor: { productId?: string } | undefined;
  List: { listId: string };
  ArrangeList: { listId: string };
  CostGaps: { recipeIds: string[]; currency: string };
  Duplicates: undefined;
  Prep: { prepId: string };
  PrepEditor: { prepId?: string } | undefined;
  Events: undefined;
  Event: { eventId: string };
  /** `listId` starts a new event from that menu. */
  EventEditor: { eventId?: string; listId?: string } | undefined;
  Settings: undefined;
  /** `server` is offered in place of the app's own. */
  SignIn: { server: string } | undefined;
  Register: TypedAtSignIn;
  ResetPassword: TypedAtSignIn;
  ConfirmEmail: undefined;
  Profile: undefined;
  DeleteAccount: undefined;
  Attention: undefined;
  Teams: undefined;
  Team: { teamId: string };
  JoinTeam: LinkParams;
  SharedLink: LinkParams;
  ImportLink: LinkParams;
  MyLinks: undefined;
  Assistant: undefined;
  Credits: undefined;
  ImportPrices: undefined;
  ImportRecipes: undefined;
  Backup: undefined;
  Scan: undefined;
  PasteRecipe: undefined;
  ReviewPaste: undefined;
  Research: { productId: string };
  ScanCode: undefined;
  /** Without `recipeId`, searches the published specs. */
  Variations: { recipeId?: string } | undefined;
  CompareVariation: { recipeId: string; spec: PublishedSpec };
  ReviewRecipe: {
    draft: RecipeDraft;
    origin: Origin;
    parentId?: string;
    /** The entries of an `IngredientChoices` map, since route parameters must be serialisable. */
    choiceEntries?: [string, IngredientChoice][];
  };
};

export type RouteProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
