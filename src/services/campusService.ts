import {
  MAX_DINING_PLAN_COUNT,
  MAX_RESIDENCE_COUNT,
  SETTINGS_DOCUMENT_ID,
  type DiningPlan,
  type MealWindow,
  type Residence,
  type Settings,
} from '@skaftin/domain/campus';
import { doc, limit, orderBy, query, type Firestore } from 'firebase/firestore';
import {
  getCollection,
  getDocument,
  subscribeToDocument,
  subscribeToQuery,
  type Observer,
} from './subscriptions';

export function createCampusService(firestore: Firestore) {
  const settings = getDocument<Settings>(firestore, 'settings', SETTINGS_DOCUMENT_ID);
  const mealWindows = getCollection<MealWindow>(firestore, 'mealWindows');
  const diningPlans = getCollection<DiningPlan>(firestore, 'diningPlans');
  const residences = getCollection<Residence>(firestore, 'residences');

  return {
    subscribeToSettings(observer: Observer<Settings | null>) {
      return subscribeToDocument(settings, observer);
    },

    subscribeToMealWindows(observer: Observer<MealWindow[]>) {
      return subscribeToQuery(query(mealWindows, orderBy('start')), observer);
    },

    subscribeToDiningPlans(observer: Observer<DiningPlan[]>) {
      return subscribeToQuery(
        query(diningPlans, orderBy('name'), limit(MAX_DINING_PLAN_COUNT)),
        observer,
      );
    },

    subscribeToDiningPlan(planId: string, observer: Observer<DiningPlan | null>) {
      return subscribeToDocument(doc(diningPlans, planId), observer);
    },

    subscribeToResidences(observer: Observer<Residence[]>) {
      return subscribeToQuery(
        query(residences, orderBy('name'), limit(MAX_RESIDENCE_COUNT)),
        observer,
      );
    },

    subscribeToResidence(residenceId: string, observer: Observer<Residence | null>) {
      return subscribeToDocument(doc(residences, residenceId), observer);
    },
  };
}
