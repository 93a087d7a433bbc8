export function getCarePlanDraftName(clientId: string): string {
  return `clients/${clientId}/carePlan`;
}
