export const generalOf = async (member) =>
  (await member.list('/communities')).find(({ isGeneral }) => isGeneral);

export async function admit(owner, community, ...members) {
  for (const member of members) {
    await member.post(`/communities/${community.id}/join`);
    await owner.post(`/communities/${community.id}/members/${member.id}/decision`, {
      decision: 'approved',
    });
  }
}

export const newsOf = async (member, kind) =>
  (await member.list('/notifications')).filter((each) => each.kind === kind);
