import type { ApiBody, ApiResponse, ApiSchema } from './api';

export type TeamMember = ApiSchema<'TeamMember'>;
export type TeamPage = ApiResponse<'listTeamMembers'>;
export type TeamMemberDetail = ApiResponse<'getTeamMember'>;
export type MemberAccess = ApiBody<'updateMemberAccess'>;
export type InvitePreview = ApiResponse<'previewInvite'>;
