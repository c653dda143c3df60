import type { Product } from '../../types/catalog';
import type { CoverSearchResult } from '../../types/discovery';
import { apiClient } from '../core/apiClient';
import { uploadForm } from '../core/upload';
import type { FileStore, LocalFile } from '../device/fileStore';

export async function getProductByCode(code: string, symbology?: string): Promise<Product> {
  const { data } = await apiClient.get<Product>(`/products/by-code/${encodeURIComponent(code)}`, {
    params: { symbology },
  });
  return data;
}

export async function searchByCover(files: FileStore, photo: LocalFile): Promise<CoverSearchResult> {
  const form = new FormData();
  await files.appendMultipartPart(form, 'photo', photo);
  return uploadForm<CoverSearchResult>('/products/cover-search', form);
}
