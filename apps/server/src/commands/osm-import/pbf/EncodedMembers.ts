import type { PackedField } from './PackedField';
import type { StringTable } from './StringTable';

/** The format's MemberType enum. */
const MEMBER_TYPES = ['node', 'way', 'relation'] as const;

export interface RelationMember {
  type: (typeof MEMBER_TYPES)[number];
  id: number;
  role: string;
}

/** A relation's members as the three lists of the format, which are decoded only when the relation is kept. */
export class EncodedMembers {
  constructor(
    private readonly strings: StringTable,
    private readonly fields: Record<'ids' | 'types' | 'roles', PackedField>,
  ) {}

  decode(): RelationMember[] {
    const types = this.fields.types.decode();
    const roles = this.fields.roles.decode();
    return this.fields.ids
      .decodeDeltas()
      .map((id, index) => ({ type: MEMBER_TYPES[types[index]], id, role: this.strings.get(roles[index]) }));
  }
}
