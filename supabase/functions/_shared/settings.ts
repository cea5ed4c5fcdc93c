export function requiredSetting(name: string): string {
  const value = Deno.env.get(name);
  if (!value) throw new Error(`The function secret ${name} is not set`);
  return value;
}
